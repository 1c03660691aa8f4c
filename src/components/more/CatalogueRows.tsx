import {format} from 'date-fns/format';
import {ActivityIndicator, View} from 'react-native';
import {countOf} from '../../domain/wording';
import {useCatalogueFacts} from '../../hooks/useCatalogue';
import {appVersion} from '../../platform/appVersion';
import {checkNow, useUpdateStatus, type UpdateStatus} from '../../stores/catalogueUpdate';
import {makeStyles, useColors} from '../../theme';
import Icon from '../Icon';
import MenuRow from '../MenuRow';

const WORDS = {
  idle: 'Also checked daily when online',
  checking: 'Checking…',
  upToDate: 'You have the latest cards',
  updated: 'Updated. You have the latest cards',
  needsNewerApp: 'Update the app to get the latest cards',
};

const inWords = (status: UpdateStatus): string => {
  switch (status.step) {
    case 'downloading':
      return status.percent < 100 ? `Downloading… ${status.percent}%` : 'Checking the download…';
    case 'failed':
      return status.message;
    default:
      return WORDS[status.step];
  }
};

const CatalogueRows = () => {
  const styles = useStyles();
  const {accent} = useColors();
  const facts = useCatalogueFacts().data;
  const status = useUpdateStatus();
  const {step} = status;

  const trailing =
    step === 'checking' || step === 'downloading' ? (
      <ActivityIndicator color={accent} aria-hidden />
    ) : step === 'upToDate' || step === 'updated' ? (
      <Icon name="check-circle-outline" tone="success" />
    ) : step === 'idle' ? null : (
      <Icon name="alert-circle-outline" tone={step === 'failed' ? 'danger' : 'warning'} />
    );

  return (
    <>
      <MenuRow
        icon="database-outline"
        title="Database version"
        subtitle={
          facts &&
          `${format(facts.updatedAt, 'd MMM yyyy')} · ${facts.version}\n` +
            `${countOf(facts.cardCount, facts.sample ? 'sample card' : 'card')}, ` +
            countOf(facts.printingCount, 'printing')
        }
      />
      <View aria-live={step === 'downloading' ? 'off' : 'polite'}>
        <MenuRow
          icon="database-refresh-outline"
          title="Check for update"
          subtitle={inWords(status)}
          trailing={trailing}
          onPress={checkNow}
        />
        {status.step === 'downloading' && (
          <View
            role="progressbar"
            aria-label="Card database download"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={status.percent}
            style={styles.track}>
            <View style={[styles.fill, {width: `${status.percent}%`}]} />
          </View>
        )}
      </View>
      <MenuRow icon="cellphone" title="App version" subtitle={appVersion()} />
    </>
  );
};

const useStyles = makeStyles(colors => ({
  track: {position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.accentTint},
  fill: {height: 4, backgroundColor: colors.accent},
}));

export default CatalogueRows;
