from tureen.core.qr_codes import render_qr_code
from tureen.library.tests.factories import IngredientFactory, PackageFactory, RecipeFactory


def test_summary_counts_the_active_items_of_the_business(owner_api, business, other_business):
    for supplier in ["Mill Lane", "Mill Lane", "dairy co", ""]:
        IngredientFactory(business=business, supplier=supplier)
    IngredientFactory(business=business, supplier="Closed Ltd", is_archived=True)
    RecipeFactory(business=other_business)
    for published in [True, True, False]:
        PackageFactory(business=business, published=published)
    assert owner_api.get("/api/v1/library-summary").json() == {
        "ingredientCount": 4,
        "suppliers": ["dairy co", "Mill Lane"],
        "recipeCount": 0,
        "publishedPackageCount": 2,
        "draftPackageCount": 1,
    }


def test_order_link_has_the_public_url_and_its_qr_code(owner_api, business, settings):
    url = f"{settings.PUBLIC_URL}/order/{business.order_slug}"
    assert owner_api.get("/api/v1/order-link").json() == {"url": url, "qrCode": render_qr_code(url)}
