// React's development build lists every changed prop for the browser's performance panel, which means
// one entry per byte of a payload: a message of some megabytes would freeze the preview. React turns
// this off when `console.timeStamp` is missing at load, so import this file first.
Reflect.deleteProperty(console, 'timeStamp');
