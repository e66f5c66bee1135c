import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} FileTransfer
 * @property {(file: { name: string, mimeType: string, content: string }) => Promise<void>} shareFile
 *   Resolves when the share sheet closes, whether or not the user chose a destination.
 * @property {() => Promise<?{ name: string, size: number, readText: () => Promise<string> }>} pickFile
 *   Resolves to null if the user cancels.
 * @property {() => Promise<void>} deleteTransferredFiles Removes the app's copies of both.
 */

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const UNIFORM_TYPE_IDENTIFIERS = {
	'text/csv': 'public.comma-separated-values-text',
	'application/json': 'public.json',
};

/** @returns {FileTransfer} */
export function createFileTransfer() {
	return {
		// The file outlives the share sheet, because on Android the receiving app reads it later.
		async shareFile({ name, mimeType, content }) {
			const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
			file.create({ intermediates: true, overwrite: true });
			file.write(content);
			await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
		},

		async pickFile() {
			// Providers report different types for JSON, so the content decides.
			const { canceled, assets } = await getDocumentAsync({
				type: '*/*',
				copyToCacheDirectory: true,
			});
			if (canceled) {
				return null;
			}
			const file = new File(assets[0].uri);
			return { name: assets[0].name, size: file.size, readText: () => file.text() };
		},

		async deleteTransferredFiles() {
			for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
				const directory = new Directory(Paths.cache, name);
				if (directory.exists) {
					directory.delete();
				}
			}
		},
	};
}
