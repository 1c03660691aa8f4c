import {ActivityIndicator} from 'react-native';
import {countOf} from '../../domain/wording';
import {useSyncSummary} from '../../hooks/useSyncing';
import {syncNow, useSyncStatus} from '../../stores/syncing';
import {useColors} from '../../theme';
import Icon from '../Icon';
import MenuRow from '../MenuRow';

const SyncRow = () => {
  const colors = useColors();
  const {syncing, failure, rejected} = useSyncStatus();
  const refusal =
    rejected[0] &&
    `The server refused ${countOf(rejected.length, 'change')}. ${rejected[0].reason}`;
  const trouble = failure ? `${failure} Trying again soon.` : refusal;
  return (
    <MenuRow
      icon={trouble ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      title="Sync now"
      subtitle={[useSyncSummary(), trouble].filter(Boolean).join('\n')}
      onPress={syncNow}
      trailing={
        syncing ? (
          <ActivityIndicator size={24} color={colors.accent} aria-label="Syncing" />
        ) : (
          <Icon name="refresh" tone="accent" />
        )
      }
    />
  );
};

export default SyncRow;
