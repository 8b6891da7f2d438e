/** Lets the screen paint and handle taps before more synchronous work. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
