interface Props {
  source: {kind: 'collection'} | {kind: 'deck'; deckId: string};
  onClosed: () => void;
}

const ExportSheet = (_: Props) => null;

export default ExportSheet;
