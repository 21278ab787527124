import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { TaskProgress } from './TaskProgress';

/**
 * A button whose `onPress` runs `task`, with the task's error above it. With a `progressLabel`, the
 * pending task shows its progress in place of the button, and can be cancelled.
 */
export function TaskButton({ task, progressLabel, progressUnit, fallbackAction, ...buttonProps }) {
  if (task.isPending && progressLabel)
    return <TaskProgress task={task} label={progressLabel} unit={progressUnit} />;
  return (
    <>
      <ErrorNotice
        error={task.error}
        onRetry={buttonProps.onPress}
        fallbackAction={fallbackAction}
      />
      <Button isPending={task.isPending} {...buttonProps} />
    </>
  );
}
