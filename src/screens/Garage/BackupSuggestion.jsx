import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import {
  dismissBackupSuggestion,
  selectBackupState,
  selectIsBackupSuggested,
} from '../../features/Transfer/backupThunks';
import { useTask } from '../../hooks/useTask';

export function BackupSuggestion() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { savedAt } = useSelector(selectBackupState);
  const task = useTask();

  if (!useSelector(selectIsBackupSuggested)) return null;
  return (
    <>
      <Card className="flex-row items-center pl-4 pr-1">
        <View className="flex-1">
          <ListRow
            icon="save-outline"
            title={t('backup.suggestionTitle')}
            subtitle={t(savedAt ? 'backup.suggestionChanged' : 'backup.suggestionFirst')}
            accessory={false}
            onPress={() => navigation.navigate('Backup')}
          />
        </View>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('backup.dismiss')}
          onPress={() => task.runTask(() => dispatch(dismissBackupSuggestion()))}
        />
      </Card>
      <ErrorNotice error={task.error} />
    </>
  );
}
