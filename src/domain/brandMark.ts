/** The SVG geometry of the Coldtrail mark, from which screens, reports and app icons draw it. */
export const BRAND_MARK = {
  /** The side of the square view box. The y axis points down. */
  size: 64,
  tile: { cornerRadius: 17, color: '#101820' },
  /** Stroked with round caps and joins. */
  trace: { path: 'M12 40h10l7-19 8 26 6-13h6', strokeWidth: 4, color: '#FFFFFF' },
  dot: { x: 50.5, y: 34, radius: 4.5, color: '#56A8F5' },
} as const;
