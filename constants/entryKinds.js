export const INTAKE_KINDS = ['protein', 'water', 'weight'];

export const ENTRY_KINDS = ['shot', 'pill', 'side_effect', ...INTAKE_KINDS];

/** `icon` is a MaterialCommunityIcons name and `color` is a theme token. */
export const ENTRY_KIND_DETAILS = {
	shot: { label: 'Shot', pluralLabel: 'Shots', icon: 'needle', color: 'primary' },
	pill: { label: 'Pill', pluralLabel: 'Pills', icon: 'pill', color: 'primary' },
	side_effect: {
		label: 'Side effect',
		pluralLabel: 'Side effects',
		icon: 'emoticon-sick-outline',
		color: 'sideEffect',
	},
	protein: { label: 'Protein', pluralLabel: 'Protein', icon: 'food-drumstick', color: 'protein' },
	water: { label: 'Water', pluralLabel: 'Water', icon: 'water', color: 'water' },
	weight: { label: 'Weight', pluralLabel: 'Weight', icon: 'scale-bathroom', color: 'weight' },
};

/** The unit in which each intake kind's `value` is stored. */
export const STORAGE_UNITS = { protein: 'g', water: 'ml', weight: 'kg' };

/** The `value` that one tap saves. */
export const QUICK_LOG_VALUES = { protein: 10, water: 250 };
