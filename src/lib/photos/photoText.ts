import type { Photo } from './photo';
import { formatDate, type DateStyle, type TimeFormat } from '../time/format';

export function formatPhotoCount(photoCount: number, { languageTag }: TimeFormat): string {
  if (photoCount === 0) return 'No photos';
  return photoCount === 1 ? '1 photo' : `${photoCount.toLocaleString(languageTag)} photos`;
}

/** Returns "45 s", "2 min" or "1 min 30 s". */
export function formatSlideInterval(slideSec: number): string {
  const minutes = Math.floor(slideSec / 60);
  const seconds = slideSec % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatDateTaken(
  photo: Photo | undefined,
  style: DateStyle,
  format: TimeFormat,
): string | null {
  return photo?.takenAt ? formatDate(new Date(photo.takenAt), style, format) : null;
}
