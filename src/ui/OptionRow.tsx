import type { ReactNode } from 'react';

import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';
import { type Option, OptionSheet } from './sheet/OptionSheet';
import { useSheets } from './sheet/sheetContexts';

interface OptionRowProps<Value> {
  title: string;
  icon?: IconGlyph;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens the list of all options. */
export function OptionRow<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactNode {
  const { openSheet } = useSheets();
  const valueText = options.find((option) => option.value === value)?.label ?? String(value);
  return (
    <ListRow
      title={title}
      icon={icon}
      value={valueText}
      hasChevron
      accessibilityLabel={`${title}: ${valueText}`}
      onPress={() =>
        openSheet(<OptionSheet title={title} options={options} selectedValue={value} onSelect={onChange} />)
      }
    />
  );
}
