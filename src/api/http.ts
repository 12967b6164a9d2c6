import { create } from 'axios';
import { apiUrl } from './apiUrl';

export const http = create({ baseURL: apiUrl, timeout: 15_000 });
