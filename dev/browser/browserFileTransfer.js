/** A `FileTransfer` that downloads a shared file and picks one with a file input. */
export const browserFileTransfer = {
	async shareFile({ name, mimeType, content }) {
		const link = document.createElement('a');
		link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
		link.download = name;
		link.click();
		URL.revokeObjectURL(link.href);
	},

	pickFile: () =>
		new Promise((resolve) => {
			const input = document.createElement('input');
			input.type = 'file';
			input.oncancel = () => resolve(null);
			input.onchange = () => {
				const [file] = input.files;
				resolve({ name: file.name, size: file.size, readText: () => file.text() });
			};
			input.click();
		}),

	// A browser keeps no copy of either file.
	deleteTransferredFiles: async () => {},
};
