// Does `work` while the database's thread is busy with `request`, and gives the result of `work` once both end.
// A request leaves this thread only when the running code has paused, hence the timer.
export async function meanwhile(request, work) {
  await Promise.race([request, new Promise((resolve) => setTimeout(resolve))]);
  try {
    return work();
  } finally {
    await request;
  }
}
