import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/** Dispatches `createThunk(argument)` and returns `{result, error}`, both undefined until it ends. */
export function useThunkResult(createThunk, argument) {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    dispatch(createThunk(argument)).then(
      (result) => isCurrent && setOutcome({ argument, result }),
      (error) => isCurrent && setOutcome({ argument, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, argument]);

  return outcome && outcome.argument === argument ? outcome : {};
}
