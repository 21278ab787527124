import { useNavigation } from '@react-navigation/native';

import { DOCUMENT_ICONS } from '../../constants/documentIcons';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { ListRow } from '../ListRow';
import { useValidityText } from './useValidityText';

/** A row that opens `document`. */
export function DocumentRow({ document, ...rowProps }) {
  const navigation = useNavigation();
  const describeValidity = useValidityText();
  return (
    <ListRow
      icon={DOCUMENT_ICONS[document.type]}
      title={getDocumentName(document)}
      subtitle={describeValidity(document)}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
      {...rowProps}
    />
  );
}
