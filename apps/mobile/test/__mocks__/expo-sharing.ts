import { phoneFiles } from '../files';

export const isAvailableAsync = async () => true;

export async function shareAsync(uri: string) {
  phoneFiles.shared.push(uri);
}
