def list_original_texts(draft):
    return [line.original_text for line in draft.lines]
