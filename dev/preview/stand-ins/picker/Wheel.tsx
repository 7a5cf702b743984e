import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactNode,
} from 'react';

interface WheelProps {
  label: string;
  optionLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Equals `--row-height` in InlinePicker.css. */
const ROW_HEIGHT = 44;

const STEP_BY_KEY: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/** Selects an option by click, by arrow key or by scrolling it to the centre. */
export function Wheel({ label, optionLabels, selectedIndex, onSelect }: WheelProps): ReactNode {
  const listRef = useRef<HTMLDivElement>(null);
  const idPrefix = useId();

  useLayoutEffect(() => {
    listRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT });
  }, [selectedIndex]);

  function selectIndex(index: number): void {
    if (index !== selectedIndex && index >= 0 && index < optionLabels.length) onSelect(index);
  }

  useEffect(() => {
    const list = listRef.current;
    if (!list) return;
    const selectCenteredOption = (): void => selectIndex(Math.round(list.scrollTop / ROW_HEIGHT));
    list.addEventListener('scrollend', selectCenteredOption);
    return () => list.removeEventListener('scrollend', selectCenteredOption);
  });

  function handleKeyDown(event: KeyboardEvent): void {
    const step = STEP_BY_KEY[event.key];
    if (step === undefined) return;
    event.preventDefault();
    selectIndex(selectedIndex + step);
  }

  return (
    <div
      ref={listRef}
      role="listbox"
      tabIndex={0}
      aria-label={label}
      aria-activedescendant={`${idPrefix}${selectedIndex}`}
      onKeyDown={handleKeyDown}
    >
      {optionLabels.map((optionLabel, index) => (
        <div
          key={optionLabel}
          id={`${idPrefix}${index}`}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => selectIndex(index)}
        >
          {optionLabel}
        </div>
      ))}
    </div>
  );
}
