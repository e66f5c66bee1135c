export const SYMPTOM_LABELS = {
	nausea: 'Nausea',
	fatigue: 'Fatigue',
	headache: 'Headache',
	injection_site_reaction: 'Injection-site reaction',
	constipation: 'Constipation',
	other: 'Other',
};

export const SYMPTOM_KINDS = Object.keys(SYMPTOM_LABELS);

export const SEVERITY_LABELS = { 1: 'Mild', 2: 'Moderate', 3: 'Severe' };

/** Severity of a symptom that is logged with one tap. */
export const DEFAULT_SEVERITY = 1;
