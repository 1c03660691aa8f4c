import {useState} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import BarList from '../../components/charts/BarList';
import CurveChart from '../../components/charts/CurveChart';
import WithDeck from '../../components/decks/WithDeck';
import HeaderActions from '../../components/HeaderActions';
import Panel from '../../components/Panel';
import ScrollPage from '../../components/ScrollPage';
import ExportSheet from '../../components/transfer/ExportSheet';
import {manaCurve, pipCounts, totalCopies, typeCounts} from '../../domain/analysis';
import {COLOR_NAMES} from '../../domain/card';
import {countOf} from '../../domain/wording';
import type {ScreenProps} from '../../navigation/routes';
import {useColors} from '../../theme';

const DeckAnalysisScreen = ({route}: ScreenProps<'DeckAnalysis'>) => {
  const {deckId} = route.params;
  const colors = useColors();
  const [isExporting, setExporting] = useState(false);
  return (
    <WithDeck deckId={deckId}>
      {deck => {
        // A card that the catalogue lacks has no type line, and nothing to chart.
        const main = deck.lines.filter(line => line.board === 'main' && line.typeLine !== '');
        return (
          <ScrollPage>
            <HeaderActions>
              <Button
                kind="plain"
                label="Export"
                icon="export-variant"
                onPress={() => setExporting(true)}
              />
            </HeaderActions>
            <AppText variant="secondary">
              {`${deck.name}: ${countOf(totalCopies(main), 'card')} in the main deck`}
            </AppText>
            <Panel title="Mana curve, without lands" icon="chart-bar">
              <CurveChart counts={manaCurve(main)} />
            </Panel>
            <Panel title="Colour pips" icon="palette-outline">
              <BarList
                bars={pipCounts(main).map(({color, count}) => ({
                  label: COLOR_NAMES[color],
                  count,
                  color: colors.mana[color],
                }))}
              />
            </Panel>
            <Panel title="Card types" icon="shape-outline">
              <BarList bars={typeCounts(main)} />
            </Panel>
            {isExporting && (
              <ExportSheet source={{kind: 'deck', deckId}} onClosed={() => setExporting(false)} />
            )}
          </ScrollPage>
        );
      }}
    </WithDeck>
  );
};

export default DeckAnalysisScreen;
