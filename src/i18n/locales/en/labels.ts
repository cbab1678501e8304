export const labels = {
  shipment: {
    title: 'Which shipment?',
    field: 'Shipment ID',
    hint: '3 to 40 letters, digits or hyphens',
    advice: 'Scan the barcode on the pallet, the carton or the shipping papers.',
    scan: 'Scan shipment label',
  },
  logger: {
    title: 'Which logger?',
    field: 'MAC address',
    hint: '12 characters, with or without colons',
    advice: 'Scan the QR code on the logger, or type the MAC printed beside it.',
    scan: 'Scan logger label',
  },
};
