const TimerScreen = () => null;

export default TimerScreen;
