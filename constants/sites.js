/** The order breaks ties in the site suggestion. */
export const SITES = [
	'abdomen_left',
	'abdomen_right',
	'thigh_left',
	'thigh_right',
	'arm_left',
	'arm_right',
];

export const SITE_LABELS = {
	abdomen_left: 'Left abdomen',
	abdomen_right: 'Right abdomen',
	thigh_left: 'Left thigh',
	thigh_right: 'Right thigh',
	arm_left: 'Left upper arm',
	arm_right: 'Right upper arm',
};
