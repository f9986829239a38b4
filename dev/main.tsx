import {createRoot} from 'react-dom/client';
import {App} from '../App';
import './preview.css';
import {seedPreview} from './seedPreview';
import {createPreviewServices} from './services/createPreviewServices';

const services = createPreviewServices();
await seedPreview(services, new URLSearchParams(location.search));
createRoot(document.getElementById('root')!).render(<App services={services} />);
