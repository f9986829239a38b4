import type {ReactElement} from 'react';
import {DividedList} from './ListGroup';
import {ListRow} from './ListRow';
import type {Option} from './SegmentedControl';
import {Sheet} from './Sheet';

interface Props<Value> {
  title: string;
  options: (Option<Value> & {description?: string})[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList>
        {options.map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
