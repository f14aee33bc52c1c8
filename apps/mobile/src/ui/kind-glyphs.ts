import type { IncidentKind } from '@traffic/core/api/incident';

/** SVG paths on a 24 × 24 grid, filled with the even-odd rule. Solid shapes read at a glance. */
export const KIND_GLYPH_PATHS: Record<IncidentKind, string> = {
  accident:
    'M4 10h7.2l-.9 2H5.3l-1.2 3h11.6l1.8 1.2V23h-3v-2h-11v2h-3v-6.8L2 15zM2.5 17v2h3v-2zm10 0v2h3v-2z' +
    'M15.6.5l1.7 3.6L21 2l-1 4 4 1.4-3.7 1.7 1.9 3.9-4-1.5-1.7 3-1.2-3.6-3 1 1.3-3.4L10 6.3l4-.7z',
  roadworks: 'M10.4 1.5h3.2l1.5 5H8.9zM8.2 9h7.6l1.1 3.8H7.1zm-1.9 6.3h11.4l1.2 4.2H22v3H2v-3h3.1z',
  congestion:
    'M4 10h10l2 5 1.5 1.2V23h-3v-2h-11v2h-3v-6.8L2 15zm1.3 2-1.2 3h9.8l-1.2-3zm-2.8 5v2h3v-2zm10 0v2h3v-2z' +
    'M10.5 1.5h9.5l2 5 1.5 1.2v6.8h-3v-2h-3.8l-1.7-4.2H7v-.6l1.5-1.2zm1.3 2-1.2 3h9.3l-1.2-3zm6.7 5v2h3v-2z',
  safety: 'M12 1.5 23.5 21.5H.5zM10.7 8.5l.3 6.5h2l.3-6.5zm0 8.2v2.6h2.6v-2.6z',
  speed_enforcement:
    'M8.5 3h7l1.8 3H23v15H1V6h5.7zM12 8a5.2 5.2 0 1 0 0 10.4A5.2 5.2 0 0 0 12 8zm0 2.3a2.9 2.9 0 1 1 0 5.8 2.9 2.9 0 0 1 0-5.8z',
  temporary:
    'M4 2.5h3V5h10V2.5h3V5h3v10h-3v5h2v2h-7v-2h2v-5H7v5h2v2H2v-2h2v-5H1V5h3zM6.5 7 3 13h3l3.5-6zm5.8 0-3.5 6h3l3.5-6zM18 7l-3.5 6h3L21 7z',
};
