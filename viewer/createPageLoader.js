/**
 * Downloads every page, one at a time and visible pages first, so that the whole pass stays
 * readable after the signal is lost.
 */
export function createPageLoader({ pageViews, fetchPage, onInactive, signal }) {
  const pendingViews = new Set(pageViews);
  let isLoading = false;

  function getNextView() {
    const views = [...pendingViews];
    return views.find((view) => view.isNearViewport()) ?? views[0];
  }

  async function loadPage(view) {
    try {
      view.setImage(await fetchPage(view.fileIndex));
    } catch (error) {
      if (error.code !== 'decryption_failed') throw error;
      view.setState('altered');
    }
    pendingViews.delete(view);
  }

  return async function loadPendingPages() {
    if (isLoading) return;
    isLoading = true;
    pendingViews.forEach((view) => view.setState('loading'));
    try {
      while (pendingViews.size > 0 && !signal.aborted) await loadPage(getNextView());
    } catch (error) {
      if (error.code === 'pass_inactive') onInactive();
      else pendingViews.forEach((view) => view.setState('failed'));
    } finally {
      isLoading = false;
    }
  };
}
