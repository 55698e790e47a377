import { useShareDownloadMutation } from '@/api/downloads';

export function useSharePdf() {
  const [shareDownload] = useShareDownloadMutation();
  const sharePdf = (parentPath: string, name: string) =>
    shareDownload({ path: `${parentPath}/${name}/pdf`, fileName: `${name}.pdf` }).unwrap();
  return {
    sharePrepSheet: () => sharePdf('', 'prep-sheet'),
    shareBeo: (eventId: string) => sharePdf(`/events/${eventId}`, 'beo'),
    shareRunSheet: (eventId: string) => sharePdf(`/events/${eventId}`, 'run-sheet'),
  };
}
