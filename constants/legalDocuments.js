export const DISCLAIMER_POINTS = [
	{
		icon: 'notebook-outline',
		title: 'A log, not medical advice',
		text: 'It records what you enter. It never suggests a dose, changes a schedule or estimates a drug level.',
	},
	{
		icon: 'stethoscope',
		title: 'Follow your prescriber',
		text: 'Always follow your prescriber and the medication guide.',
	},
	{
		icon: 'lock-outline',
		title: 'Stays on your devices',
		text: 'No account, no analytics, no ads.',
	},
];

export const LEGAL_DOCUMENTS = [
	{
		name: 'disclaimer',
		title: 'Disclaimer',
		sections: [
			{
				title: 'The suggested site',
				text: 'It is the site that your log shows you used least recently. You can always choose another.',
			},
			{
				title: 'The wait timer',
				text: 'It always runs for 30 minutes. It doesn’t know your medication’s instructions.',
			},
		],
	},
	{
		name: 'terms',
		title: 'Terms',
		sections: [
			{
				title: 'What Weektide is',
				text: 'A personal log of what you enter. It is not a medical device and gives no medical advice. Follow your prescriber and the medication guide.',
			},
			{
				title: 'Reminders and timers',
				text: 'They depend on your phone and watch, and can be late or missing when a device is off, silenced or saving power.',
			},
			{
				title: 'Weektide Pro',
				text: 'Pro is a yearly or monthly subscription, or a one-time lifetime purchase. Your app store charges you, at the price shown before you buy, and handles refunds.',
			},
			{
				title: 'Trials and renewals',
				text: 'A trial becomes a paid subscription, and a subscription renews, unless you cancel in your store account at least 24 hours before it ends. Deleting the app doesn’t cancel it.',
			},
			{
				title: 'If Pro ends',
				text: 'Logging pauses and nothing is deleted. Your entries are there again when Pro is.',
			},
			{
				title: 'Your log',
				text: 'It is stored only on your devices, so we can’t recover it. Save a backup from Settings before you change phones or delete the app.',
			},
		],
	},
	{
		name: 'privacy',
		title: 'Privacy',
		sections: [
			{
				title: 'We collect nothing',
				text: 'Weektide has no account, server, analytics or ads. Your schedule, settings and entries stay on your phone and watch.',
			},
			{
				title: 'Purchases',
				text: 'The app contacts only your app store, to show prices and check your purchase. Nothing from your log is sent.',
			},
			{
				title: 'Health link',
				text: 'If you connect it, Weektide reads and writes weight, dietary protein and water in your phone’s health store, and nothing else.',
			},
			{
				title: 'On your screens',
				text: 'Notifications, widgets and watch faces never show the name of your medication.',
			},
			{
				title: 'Exports and backups',
				text: 'A file leaves the app only when you share it. It isn’t encrypted, so keep it somewhere you trust.',
			},
			{
				title: 'Deleting',
				text: 'Delete all data, in Settings, removes your log from your phone and watch.',
			},
		],
	},
];
