const CatalogueRows = () => null;

export default CatalogueRows;
