.link-status {
  text-align: end;
  text-wrap: balance;
}

.type-folder {
  color: #f5a623;
}

.type-pdf {
  color: #e5484d;
}

.type-document {
  color: #2f6fed;
}

.type-table {
  color: #1f9d57;
}

.type-image {
  color: #8e4ec6;
}

.type-other {
  color: var(--muted-foreground);
}

.breadcrumb {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
  margin: -12px 0;
  color: var(--muted-foreground);
  font-size: 0.875rem;
}

.breadcrumb a {
  overflow: hidden;
  max-width: 14rem;
  line-height: 44px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.breadcrumb .icon {
  width: 14px;
}

.item-header {
  display: flex;
  flex-direction: column;
  gap: 16px;
  margin-bottom: 4px;
}

.item-heading {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 14px;
}

.item-heading h1 {
  margin-bottom: 2px;
  -webkit-line-clamp: 4;
  font-size: 1.375rem;
}

.item-heading .tile {
  width: 56px;
  height: 56px;
  border-radius: 16px;
}

.item-heading .icon {
  width: 28px;
  height: 28px;
}

.item-row {
  position: relative;
}

.item-row .row {
  padding-right: 64px;
}

.item-row .button {
  position: absolute;
  inset: 8px 8px 8px auto;
}

.item-row img {
  object-fit: cover;
}

.item-name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.item-date {
  display: none;
}

.card.item-placeholder {
  padding: 56px 24px;
  text-wrap: balance;
}

.item-placeholder h2 {
  margin-top: 12px;
}

.preview {
  align-self: center;
  max-width: 100%;
  border-radius: 12px;
  box-shadow: 0 1px 8px rgb(0 0 0 / 8%);
}

.preview-page {
  width: 100%;
  height: auto;
  background: var(--surface);
}

audio,
video {
  width: 100%;
  max-height: 80vh;
}

@media (min-width: 48rem) {
  .item-header {
    flex-direction: row;
    align-items: center;
    margin-bottom: 12px;
  }

  .item-heading h1 {
    font-size: 1.75rem;
  }

  .item-date {
    display: block;
  }
}
