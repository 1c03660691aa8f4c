const LifeScreen = () => null;

export default LifeScreen;
