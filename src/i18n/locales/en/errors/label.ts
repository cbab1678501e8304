export const labelErrors = {
  shipmentInvalid: 'A shipment ID has 3 to 40 characters: letters, digits and hyphens only.',
  shipmentCheckDigit: 'This shipping code has a wrong check digit. Scan it again or type it.',
  shipmentIsLoggerLabel: "This is the logger's label. Use the label on the shipment.",
  macInvalid: 'A MAC address has 12 characters, 0 to 9 and A to F, such as BC:57:29:1C:D6:A6.',
  macIsShipmentLabel: 'This is the shipment label. Use the label on the logger.',
};
