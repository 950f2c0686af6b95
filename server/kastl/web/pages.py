"""Rendering of Jinja templates to HTML responses."""

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, PrefixLoader, StrictUndefined, select_autoescape

from kastl.settings import Settings
from kastl.web.assets import build_asset_url
from kastl.web.resources import find_resource_directories
from kastl.web.translations import LANGUAGE_NAMES, Translator, negotiate_language

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; connect-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

environment = Environment(
    loader=PrefixLoader(
        {
            package_name: FileSystemLoader(directory)
            for package_name, directory in find_resource_directories("templates").items()
        }
    ),
    autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals["build_asset_url"] = build_asset_url


def render_template(
    settings: Settings, language: str, template_name: str, /, **values: object
) -> str:
    translator = Translator(language)
    return environment.get_template(template_name).render(
        settings=settings,
        language=language,
        t=translator.translate,
        format_date=translator.format_date,
        format_size=translator.format_size,
        **values,
    )


def render_page(
    request: Request, template_name: str, /, status_code: int = 200, **values: object
) -> HTMLResponse:
    language = negotiate_language(request)
    html = render_template(
        request.app.state.context.settings,
        language,
        template_name,
        request=request,
        language_names=LANGUAGE_NAMES,
        **values,
    )
    return HTMLResponse(html, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
