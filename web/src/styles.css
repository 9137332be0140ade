@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
    overflow-y: scroll;
    /* Keeps a focused row clear of the table's sticky head. */
    scroll-padding-block: 64px;
    @apply bg-page;
  }
  @media print {
    html {
      color-scheme: light;
      @apply bg-card;
    }
  }
  body {
    overflow-wrap: break-word;
    @apply text-secondary text-ink antialiased;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand;
  }
  [tabindex='-1']:focus-visible {
    @apply outline-none;
  }
}

/* Not in a layer, where Tailwind would drop a class that our own code never names. */
svg.lucide {
  @apply shrink-0;
}

@layer components {
  .card {
    @apply rounded-card border bg-card;
  }
  .input {
    @apply block min-h-touch w-full min-w-0 rounded-control border border-edge bg-card px-3 py-2 text-body placeholder:text-placeholder focus-visible:-outline-offset-1 aria-[invalid=true]:border-overdue aria-[invalid=true]:outline-overdue sm:text-secondary;
  }
  .chip {
    @apply inline-flex min-h-touch cursor-pointer items-center gap-1.5 rounded-full border bg-card px-3.5 font-medium text-muted hover:border-placeholder hover:text-ink md:min-h-chip;
  }
  .chip:is([aria-pressed='true'], [data-chosen='true'], :has(input:checked)) {
    @apply border-brand bg-brand-tint text-brand;
  }
  .chip:has(:focus-visible) {
    @apply outline outline-2 outline-offset-2 outline-brand;
  }
  .link {
    @apply rounded-sm font-medium text-brand hover:underline;
  }
}

@page {
  margin: 12mm 10mm;
}
/* A document brings its own margins. */
@page document {
  size: A4;
  margin: 0;
}
.printed-document {
  display: none;
}
@media print {
  /* Its light text needs its ground. */
  .bg-summary {
    print-color-adjust: exact;
  }
  .printed-document {
    display: block;
    page: document;
  }
  body:has(> .printed-document) > :not(.printed-document) {
    display: none !important;
  }
}
