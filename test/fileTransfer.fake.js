/** A `FileTransfer` that records shared files and returns `pickedFile` from the picker. */
export function createFileTransferFake() {
	const fake = {
		sharedFiles: [],
		pickedFile: null,
		async shareFile(file) {
			fake.sharedFiles.push(file);
		},
		pickFile: async () => fake.pickedFile,
		async deleteTransferredFiles() {
			fake.sharedFiles = [];
		},
	};
	return fake;
}

export function createPickedFile(content, name = 'backup.json') {
	return { name, size: Buffer.byteLength(content), readText: async () => content };
}
