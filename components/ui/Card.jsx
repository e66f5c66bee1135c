import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

export default function Card({ className, ...props }) {
	return <View className={twMerge('rounded-3xl bg-card p-4', className)} {...props} />;
}
