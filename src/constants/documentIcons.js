export const DOCUMENT_ICONS = {
  registration: 'document-text-outline',
  fitness: 'construct-outline',
  insurance: 'umbrella-outline',
  other: 'documents-outline',
};
