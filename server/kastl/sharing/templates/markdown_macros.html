{% macro render_spans(spans) -%}
{% for span in spans -%}
{% set tags = {"strong": span.is_bold, "em": span.is_italic, "s": span.is_struck, "code": span.is_code} %}
{# A no-break space keeps a marker on the line of the preceding word. #}
{% set precedes_marker = not loop.last and loop.nextitem.citation_number and span.text.endswith(" ") %}
{% set content %}
{%- for tag in tags if tags[tag] %}<{{ tag }}>{% endfor %}
{{- span.text[:-1] ~ "\u00a0" if precedes_marker else span.text -}}
{% for tag in tags|reverse if tags[tag] %}</{{ tag }}>{% endfor -%}
{% endset %}
{% if span.citation_number -%}
<a class="marker" href="#source-{{ span.citation_number }}" aria-label="{{ t('sharing.answer.source', number=span.citation_number) }}">{{ span.citation_number }}</a>
{%- elif span.url -%}
<a href="{{ span.url }}" rel="nofollow noreferrer">{{ content }}</a>
{%- else -%}
{{ content }}
{%- endif %}
{%- endfor %}
{%- endmacro %}

{% macro render_row(cells, alignments, tag) -%}
<tr>
  {% for cell in cells %}
  <{{ tag }} class="align-{{ alignments[loop.index0] }}">{{ render_spans(cell) }}</{{ tag }}>
  {% endfor %}
</tr>
{%- endmacro %}

{% macro render_blocks(blocks) -%}
{% for block in blocks %}
{% if block.kind == "paragraph" %}
<p>{{ render_spans(block.spans) }}</p>
{% elif block.kind == "heading" %}
{# The question is the page's h1. #}
{% set level = [block.level, 2]|max %}
<h{{ level }}>{{ render_spans(block.spans) }}</h{{ level }}>
{% elif block.kind == "code" %}
<pre tabindex="0">{{ block.text }}</pre>
{% elif block.kind == "quote" %}
<blockquote>{{ render_blocks(block.blocks) }}</blockquote>
{% elif block.kind == "list" %}
{% set tag = "ul" if block.start_number is none else "ol" %}
<{{ tag }}{{ {"start": block.start_number}|xmlattr }}>
  {% for item in block.items %}
  <li>{{ render_blocks(item) }}</li>
  {% endfor %}
</{{ tag }}>
{% elif block.kind == "table" %}
<div class="table-container" tabindex="0">
  <table>
    <thead>{{ render_row(block.rows[0], block.alignments, "th") }}</thead>
    <tbody>
      {% for row in block.rows[1:] %}
      {{ render_row(row, block.alignments, "td") }}
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<hr>
{% endif %}
{% endfor %}
{%- endmacro %}
