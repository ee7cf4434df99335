/** A queue that starts each task once the one before it has settled. */
export function oneAtATime(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previous: Promise<void> = Promise.resolve();
  const ignore = () => undefined;
  return (task) => {
    const result = previous.then(task);
    previous = result.then(ignore, ignore);
    return result;
  };
}
