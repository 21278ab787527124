export const PAGE_MIME_TYPE = 'image/jpeg';
export const PDF_MIME_TYPE = 'application/pdf';
export const PAGE_LONG_EDGE_PIXELS = 2200;
export const PAGE_JPEG_QUALITY = 0.85;
