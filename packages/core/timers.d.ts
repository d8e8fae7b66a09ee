// Core compiles without the DOM, Node or React Native types. Timers are the only host API it uses.
type TimerHandle = number;
declare function setTimeout(callback: () => void, delayMs: number): TimerHandle;
declare function clearTimeout(handle: TimerHandle | undefined): void;
declare function setInterval(callback: () => void, intervalMs: number): TimerHandle;
declare function clearInterval(handle: TimerHandle | undefined): void;
