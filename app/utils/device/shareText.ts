import { Share } from 'react-native';

/** Opens the system's share sheet, from which a text can also be saved. */
export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
}
