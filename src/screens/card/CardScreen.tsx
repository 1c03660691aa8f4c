const CardScreen = () => null;

export default CardScreen;
