import { Share } from 'react-native';

export function useShare(): (content: { title: string; text: string }) => void {
  return ({ title, text }) => void Share.share({ title, message: text }, { subject: title });
}
