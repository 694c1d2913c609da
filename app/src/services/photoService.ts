import { api } from './api';

export const photoService = {
  /** As a data URI: a browser's image cannot send the token, and a phone's would keep a copy on disk. */
  async load(path: string): Promise<string> {
    const blob = await api.get<Blob>(path, { responseType: 'blob' });
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.onerror = reject;
      reader.readAsDataURL(blob);
    });
  },
};
