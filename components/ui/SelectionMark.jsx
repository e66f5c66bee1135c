import Icon from './Icon';

export default function SelectionMark({ isSelected }) {
	return isSelected ? (
		<Icon name="check-circle" color="primary" size={24} />
	) : (
		<Icon name="circle-outline" color="mutedForeground" size={24} />
	);
}
