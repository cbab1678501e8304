export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface ReportAssets {
  loadFonts(): Promise<ReportFonts>;
}
