import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** One option of a single-choice list. */
export function ChoiceRow({ isSelected, ...rowProps }: RowProps & { isSelected: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" size={20} />}
      {...rowProps}
    />
  );
}
