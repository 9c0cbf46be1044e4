import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';

/** The server serves both pages. */
export function useOpenLegalPage(): (page: 'terms' | 'privacy') => void {
  const { apiUrl, links } = useServices();
  const showToast = useShowToast();
  return (page) => {
    links
      .openUrl(`${apiUrl}/${page}`)
      .catch(() => showToast({ message: "The page couldn't be opened." }));
  };
}
