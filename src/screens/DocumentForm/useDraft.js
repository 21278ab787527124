import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { analyzePages } from '../../features/Capture/analyzePages';
import { readFiles } from '../../features/Capture/readFiles';
import { rotatePage } from '../../features/Capture/readImage';
import { useTask } from '../../hooks/useTask';

const EMPTY_FILES = { pages: [], original: null, source: null };

/** The pages of a document that is being added or edited. Their bytes stay out of Redux. */
export function useDraft(storedFiles) {
  const dispatch = useDispatch();
  const task = useTask();
  const [files, setFiles] = useState({ ...EMPTY_FILES, ...storedFiles });
  const [passwordPrompt, setPasswordPrompt] = useState(null);
  const { pages } = files;
  const analysis = useMemo(() => dispatch(analyzePages(pages)), [dispatch, pages]);

  const setPages = (nextPages) => setFiles({ ...files, pages: nextPages });

  function removePage(index) {
    const original = files.original && { ...files.original, hasRemovedPages: true };
    setFiles(
      pages.length > 1 ? { ...files, original, pages: pages.toSpliced(index, 1) } : EMPTY_FILES,
    );
  }

  /** Resolves with the password that the user types, or with null when `signal` is aborted. */
  async function promptForPassword(isRetry, signal) {
    if (signal.aborted) return null;
    const password = await new Promise((onAnswer) => {
      signal.addEventListener('abort', () => onAnswer(null));
      setPasswordPrompt({ isRetry, onAnswer });
    });
    setPasswordPrompt(null);
    return password;
  }

  /** Appends the pages of the files that `getUris()` resolves with, then calls `onAdded`. */
  const addFiles = (getUris, { isCameraScan, onAdded } = {}) =>
    task.runTask(async (options) => {
      const uris = await getUris();
      if (uris.length === 0) return;
      const requestPassword = ({ isRetry }) => promptForPassword(isRetry, options.signal);
      const added = await dispatch(
        readFiles(uris, { ...options, existingPageCount: pages.length, requestPassword }),
      );
      const fileSource = added.original ? 'pdf' : 'photo';
      setFiles({
        pages: [...pages, ...added.pages],
        original: files.original ?? added.original,
        source: files.source ?? (isCameraScan ? 'scan' : fileSource),
      });
      onAdded?.();
    });

  return {
    files,
    pages,
    analysis,
    task,
    passwordPrompt,
    addFiles,
    rotatePage: (index) =>
      task.runTask(async () =>
        setPages(pages.with(index, await dispatch(rotatePage(pages[index])))),
      ),
    swapPages: (index, otherIndex) =>
      setPages(pages.with(index, pages[otherIndex]).with(otherIndex, pages[index])),
    removePage,
  };
}
