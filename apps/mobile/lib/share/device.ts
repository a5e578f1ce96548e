import Clipboard from '@react-native-clipboard/clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Share } from 'react-native';
import type { SharingDevice } from './types';

export const device: SharingDevice = {
  copy: async (text) => Clipboard.setString(text),

  async share(message) {
    await Share.share({ message });
    return true;
  },

  async composeSms(message, phone) {
    if (!(await SMS.isAvailableAsync())) return false;
    await SMS.sendSMSAsync(phone ? [phone] : [], message);
    return true;
  },

  async saveFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
