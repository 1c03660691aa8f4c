export const LAG_MS = Number(process.env.LAG_MS ?? 0);

/**
 * Runs in the page. Delays each frame callback and each message to the database, so that a step
 * that races with either fails every time, and not once in a hundred runs.
 */
export const lagBehind = (milliseconds: number) => {
  const waiting = new Set<number>();
  const nextFrame = window.requestAnimationFrame.bind(window);
  window.requestAnimationFrame = callback => {
    const id = window.setTimeout(
      () => nextFrame(time => waiting.delete(id) && callback(time)),
      milliseconds,
    );
    waiting.add(id);
    return id;
  };
  window.cancelAnimationFrame = id => waiting.delete(id);

  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (...message) {
    window.setTimeout(() => post.apply(this, message), milliseconds / 4);
  };
};
