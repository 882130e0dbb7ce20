// Desktop browsers have no share sheet.
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({text}).catch(error => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
