import { NewTemplateScreen } from './NewTemplateScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplateListScreen } from './TemplateListScreen';
import { TemplateScreen } from './TemplateScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';

const requiredRole = USER_ROLES.admin;

export const templatesFeature = {
  routes: [
    { name: ROUTE_NAMES.templates, component: TemplateListScreen, requiredRole },
    { name: ROUTE_NAMES.template, component: TemplateScreen, requiredRole },
    { name: ROUTE_NAMES.newTemplate, component: NewTemplateScreen, requiredRole },
    { name: ROUTE_NAMES.templateEditor, component: TemplateEditorScreen, requiredRole },
  ],
};
