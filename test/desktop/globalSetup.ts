export { buildDesktop as default } from '../../scripts/desktop/buildDesktop';
