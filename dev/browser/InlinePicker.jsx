export function InlinePicker({ mode, value, colorScheme, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={value}
      max={mode === 'date' ? '2100-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme,
        background: 'Field',
        color: 'FieldText',
        font: '22px sans-serif',
        padding: 16,
        border: '1px solid GrayText',
        borderRadius: 14,
      }}
    />
  );
}
