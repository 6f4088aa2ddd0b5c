// The seven reports, as radio buttons.
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import IconBox from '../../../components/common/IconBox';
import ListRow from '../../../components/common/ListRow';
import { REPORTS } from '../constants';

export default function ReportList({ value, onChange }) {
  return (
    <Card isList role="radiogroup" aria-label="Report">
      {REPORTS.map(({ key, label, icon, detail }) => {
        const isSelected = key === value;
        const tone = isSelected ? 'accent' : undefined;
        return (
          <ListRow
            key={key}
            role="radio"
            aria-checked={isSelected}
            leading={<IconBox name={icon} tone={tone} />}
            title={label}
            titleTone={tone}
            subtitle={detail}
            trailing={<Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} tone={tone} />}
            onPress={() => onChange(key)}
          />
        );
      })}
    </Card>
  );
}
